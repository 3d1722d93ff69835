/** Dark and monospaced, so that nobody takes the tray for a part of the app. */
export const TRAY_CSS = `
#dev-tray { position: fixed; inset: 0 0 auto; z-index: 100000; display: flex; flex-direction: column;
  align-items: center; pointer-events: none; color: #f1f5f9;
  font: 13px/1.6 ui-monospace, monospace, NotoSansBengali_400Regular }
#dev-tray > * { background: #1e293b; border: 0; border-radius: 0 0 8px 8px; box-sizing: border-box }
#dev-tray > button { pointer-events: auto; width: 56px; height: 8px; padding: 0; cursor: pointer }
#dev-tray > button:hover, #dev-tray > button[aria-expanded=true] { height: 24px }
#dev-tray > output { margin-top: 2px; padding: 0 10px; border-radius: 8px }
#dev-tray > div { pointer-events: auto; width: min(100%, 480px); max-height: 80vh; overflow: auto;
  padding: 0 12px 12px }
#dev-tray h2 { margin: 12px 0 4px; color: #94a3b8; font: inherit; text-transform: uppercase }
#dev-tray ul { margin: 0; padding: 0; list-style: none }
#dev-tray ul:empty::before { content: 'Nothing yet' }
#dev-tray li { padding: 6px 0; border-top: 1px solid #334155; white-space: pre-wrap;
  overflow-wrap: anywhere }
#dev-tray label { display: inline-flex; align-items: center; gap: 6px; min-width: 50%; min-height: 28px }
#dev-tray a { color: #7dd3fc; text-decoration: underline }
#dev-tray img { display: block; max-width: 100% }
#dev-tray button, #dev-tray select { color: inherit; font: inherit }
#dev-tray section :is(button, select) { margin: 2px 6px 2px 0; padding: 2px 8px; border: 0;
  border-radius: 4px; background: #475569; cursor: pointer }
`;
