import config from "./playwright.config";

export default { ...config, testMatch: "manual.pictures.ts", webServer: undefined };
