import { registerApp } from "./registerApp";
import { createBrowserServices } from "./src/platform/browser/createBrowserServices";

registerApp(createBrowserServices());
