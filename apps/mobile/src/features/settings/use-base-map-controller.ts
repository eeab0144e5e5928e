import { pickFile } from "@outcrop/mobile/sharing";
import { useTask } from "../../lib/use-task";
import { addMapFile, chooseBaseMap, useBaseMap, useMapFiles } from "../../state/base-maps";
import { sayNotSaved } from "./save-setting";

export function useBaseMapController(areaId: string | undefined) {
  const task = useTask();
  return {
    task,
    files: useMapFiles(),
    chosen: useBaseMap(areaId).style,
    choose: (style: string) => chooseBaseMap(areaId, style).catch(sayNotSaved),
    add: () =>
      task.run(async (stage) => {
        const picked = await pickFile({ inPlace: true });
        if (picked) await chooseBaseMap(areaId, await addMapFile(picked, stage));
      }),
  };
}
