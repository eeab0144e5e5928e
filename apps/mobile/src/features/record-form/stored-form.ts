export { entrySchema as storedFormSchema } from "./draft";
