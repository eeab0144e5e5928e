import { describePhotos, type Backup } from "@outcrop/mobile/backup";
import { Notice } from "@outcrop/ui/notice";

const ADVICE =
  "The records come either way. If you have the photos, put them beside the notebook file and pick again.";

export function MissingPhotosNotice({ backup }: { readonly backup: Backup }) {
  const missing = describePhotos(backup.missingPhotos, "missing");
  return <Notice tone="caution" text={missing && `${missing} ${ADVICE}`} />;
}
