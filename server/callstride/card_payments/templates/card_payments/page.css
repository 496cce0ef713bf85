:root {
  color-scheme: light dark;
  --page: #f8fafc; --card: #fff; --border: #e2e8f0; --text: #0f172a; --secondary: #475569;
  --success: #047857; --warning: #92400e; --accent: #1d4ed8;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121212; --card: #181818; --border: #ffffff26; --text: #fff; --secondary: #d1d1d1;
    --success: #34d399; --warning: #fbbf24; --accent: #60a5fa;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 500 15px/1.4 Inter, system-ui, sans-serif; font-variant-numeric: tabular-nums;
}
header {
  padding: 32px 16px 64px; color: #fff; text-align: center;
  background: radial-gradient(circle at calc(100% - 60px) 0, #3b82f624 95px, #0000 96px), #0b1e3d;
}
header p { color: #cbd5e1; font-size: 13px; }
h1 { font-size: 22px; font-weight: 800; letter-spacing: -0.4px; }
h2 { font-size: 17px; font-weight: 800; }
main { display: grid; gap: 12px; max-width: 480px; margin: -40px auto 0; padding: 0 16px 32px; }
section {
  display: grid; gap: 12px; padding: 20px;
  background: var(--card); border: 1px solid var(--border); border-radius: 16px;
}
button {
  width: 100%; min-height: 52px; border: 0; border-radius: 14px; cursor: pointer;
  background: #2563eb; color: #fff; font: inherit; font-size: 16px; font-weight: 600;
}
button:active { opacity: 0.8; }
table { width: 100%; border-collapse: collapse; }
th { padding: 6px 0; font-weight: inherit; text-align: start; }
td { padding: 6px 0; padding-inline-start: 16px; text-align: end; vertical-align: top; white-space: nowrap; }
tbody tr { border-bottom: 1px solid var(--border); }
tbody th, tbody td, tfoot tr:first-child > * { padding-top: 10px; }
tbody th, tbody td { padding-bottom: 10px; }
.total { font-weight: 800; }
.centered { text-align: center; }
.amount { font-size: 36px; font-weight: 800; letter-spacing: -1px; }
.secondary { color: var(--secondary); font-size: 13px; }
.notice {
  padding: 12px; border-radius: 12px; color: var(--accent); font-weight: 600;
  background: color-mix(in srgb, currentColor 9%, transparent);
}
.success { color: var(--success); }
.warning { color: var(--warning); }
