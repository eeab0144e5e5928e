import { pickFile } from "@outcrop/mobile/sharing";
import { showToast } from "@outcrop/ui/toast";
import { Cancelled } from "../../lib/cancellable-progress";
import { useTask } from "../../lib/use-task";
import { addMapFile, chooseBaseMap, useBaseMap, useMapFiles } from "../../state/base-maps";
import { sayNotSaved } from "./save-setting";

export function useBaseMapController(areaId: string | undefined) {
  const task = useTask();
  const choose = (style: string) => chooseBaseMap(areaId, style).catch(sayNotSaved);
  return {
    task,
    files: useMapFiles(),
    chosen: useBaseMap(areaId).style,
    choose,
    add: () =>
      task.run(async (stage) => {
        const picked = await pickFile({ inPlace: true });
        if (!picked) return;
        await addMapFile(picked, stage).then(choose, (error) => {
          // Leaving the screen cancels too, and then only a toast can say so.
          if (error instanceof Cancelled) showToast({ text: `${picked.name} was not added.` });
          throw error;
        });
      }),
  };
}
