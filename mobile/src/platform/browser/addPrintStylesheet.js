// The navigators confine a screen to the window's height, beside the menu and over earlier screens.
// Charts and maps keep their width in pixels, so the zoom fits the widest screen onto A4.
const STYLESHEET = `
  @page { margin: 24pt; }
  body { zoom: 0.62; }
  :has([role="main"]), [role="main"], [role="main"] > div, [role="main"] > div > div:only-child {
    position: static !important;
    flex: none !important;
    height: auto !important;
    min-height: 0 !important;
    overflow: visible !important;
    transform: none !important;
    print-color-adjust: exact;
  }
  :has([role="main"]) { display: block !important; background: none !important; }
  #root [aria-hidden="true"]:has([role="main"]),
  #root :has([role="main"]) > :not([role="main"], :has([role="main"])) {
    display: none !important;
  }`;

/** Makes the browser's own Print command print the whole of the screen in front, and nothing else. */
export function addPrintStylesheet() {
  document.head.append(
    Object.assign(document.createElement("style"), {
      media: "print",
      textContent: STYLESHEET,
    }),
  );
}
