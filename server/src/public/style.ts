import { createHash } from "node:crypto";

// The app's look, in the system's own fonts: these pages have to load on one bar of signal.
export const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#F9FAFB;color:#1F2937;font:1.0625rem/1.5 "BC Sans",system-ui,sans-serif;overflow-wrap:anywhere;--tone:#1D1283;--ink:#FFF;--fill:var(--tone)}
a{color:#1D1283}
h1,h2,h3{line-height:1.25;margin:1.5rem 0 .5rem}
h1{font-size:1.75rem;margin-top:.5rem}h2{font-size:1.25rem}
p{margin:.5rem 0}
img{max-width:100%;height:auto;border-radius:16px}
pre{white-space:pre-wrap}td,th{border:1px solid #E5E7EB;padding:.25rem .5rem}table{border-collapse:collapse}
.column{max-width:44rem;margin:auto;padding:.75rem 20px}
header{background:#1D1283}
header a{display:flex;align-items:center;gap:12px;min-height:44px;color:#FFF;font-size:1.25rem;font-weight:700;text-decoration:none}
header img{width:44px;height:44px;object-fit:contain;border-radius:50%;background:#FFF}
.emergency{--tone:#B91C1C;--fill:#B91C1C;--ink:#FFF}
.warning{--tone:#92400E;--fill:#92400E;--ink:#FFF}
.advisory{--tone:#92400E;--fill:#FEF3C7;--ink:#78350F}
.ended{--tone:#4B5563;--fill:#E5E7EB;--ink:#1F2937}
.news{--tone:#1D4ED8}.event{--tone:#047857}.job{--tone:#6D28D9}.document,.caution{--tone:#92400E}
.band{display:block;background:var(--fill);color:var(--ink);text-decoration:none}
a.band{border-bottom:1px solid #FFF}a.band b{display:block;text-decoration:underline}
.standing{font-size:.875rem;font-weight:700;text-transform:uppercase;letter-spacing:.03em}
.card{margin:1rem 0;padding:16px;background:#FFF;border:1px solid #E5E7EB;border-radius:12px;box-shadow:0 1px 3px #0000000F}
.card h2{margin:.5rem 0}.card h2 a{color:inherit}
.advice{border:2px solid var(--tone);font-size:1.25rem}.advice h2{margin-top:0;font-size:1.0625rem}
.facts p:first-child{font-weight:700}
.typed{white-space:pre-line}
.pill{display:inline-block;margin-right:8px;padding:0 10px;border:1px solid;border-radius:1rem;color:var(--tone);font-size:.875rem;font-weight:700}
.quiet{color:#4B5563;font-size:.9375rem}
.timeline{padding:0;list-style:none}.timeline li{margin:.75rem 0;padding-left:12px;border-left:3px solid var(--tone)}
.actions{display:flex;flex-wrap:wrap;gap:12px;margin:1.5rem 0}
.actions a{flex:auto;padding:10px 16px;border:1px solid #1D1283;border-radius:8px;font-weight:700;text-align:center;text-decoration:none}
.actions a:first-child{background:#1D1283;color:#FFF}
a:active{opacity:.7}
footer{border-top:1px solid #E5E7EB}footer a{display:inline-block;padding:11px 16px 11px 0}
.poster{display:none}
@page{margin:15mm}
@media print{
body{background:none;color:#000;font-size:13pt;line-height:1.3}
nav,.actions,.screen,.timeline li+li{display:none}
.poster{display:block;font-weight:700}
.column{max-width:none;padding:0}
header,.band{background:none;color:#000}header a,a,.quiet{color:#000;text-decoration:none}
header{margin-bottom:12pt;border-bottom:2pt solid}
.band{padding:12pt;border:6pt solid var(--tone)}
.standing{font-size:22pt;color:var(--tone)}
h1{font-size:38pt}
.card{box-shadow:none;border-color:#000;font-size:20pt;break-inside:avoid}
.advice{font-size:24pt}
main img{width:auto;max-height:90mm}
footer{margin-top:12pt;border-color:#000;break-inside:avoid}
}`.replaceAll("\n", "");

export const PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLE).digest("base64")}'`,
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");
