import { describePhotos, type Backup } from "@outcrop/mobile/backup";
import { Notice } from "@outcrop/ui/notice";

const ADVICE =
  "If you have the files, go back and pick them with the rest. The records come either way.";

export function MissingPhotosNotice({ backup }: { readonly backup: Backup }) {
  const missing = describePhotos(backup.missingPhotos, "missing");
  return <Notice tone="caution" text={missing && `${missing} ${ADVICE}`} />;
}
