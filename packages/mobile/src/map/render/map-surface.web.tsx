/* In a browser each canvas has a GPU context of its own, so the map borrows the one on standby. */
import { createRef, useEffect, useLayoutEffect, useRef, useState } from "react";
import { create } from "zustand";
import { PictureSurface, type SurfaceProps } from "./picture-surface";

const lendable = createRef<HTMLDivElement>();
const useBorrower = create<SurfaceProps | undefined>(() => undefined);

export function MapSurface({ picture, width, height }: SurfaceProps) {
  const slot = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const surface = lendable.current!;
    const home = surface.parentElement!;
    slot.current!.append(surface);
    return () => home.append(surface);
  }, []);
  useLayoutEffect(() => {
    useBorrower.setState({ picture, width, height }, true);
    return () => useBorrower.setState(undefined, true);
  }, [picture, width, height]);

  return <div ref={slot} />;
}

export function StandbySurface(standby: SurfaceProps) {
  // A browser may take the context back, as from a tab left behind. That canvas stays blank.
  const [lostCount, setLostCount] = useState(0);
  useEffect(() => {
    const surface = lendable.current!;
    const replaceCanvas = () => setLostCount((count) => count + 1);
    surface.addEventListener("webglcontextlost", replaceCanvas, true);
    return () => surface.removeEventListener("webglcontextlost", replaceCanvas, true);
  }, []);

  return (
    <div>
      <div ref={lendable}>
        <PictureSurface key={lostCount} {...(useBorrower() ?? standby)} />
      </div>
    </div>
  );
}
