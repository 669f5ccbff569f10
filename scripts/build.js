import { buildWebApp } from "./buildWebApp.js";

console.log("Building the browser app. The first build takes a minute or two.");
await buildWebApp({ project: "mobile", outputName: "web" });
console.log("Built dist/web. Serve it with: npm start");
