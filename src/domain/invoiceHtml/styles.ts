export type DocumentColors = Record<
  | 'headerBackground'
  | 'onHeader'
  | 'onHeaderSecondary'
  | 'primary'
  | 'background'
  | 'border'
  | 'textPrimary'
  | 'textSecondary',
  string
>;

export function buildStyleSheet(colors: DocumentColors): string {
  return `
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
    body {
      color: ${colors.textPrimary}; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
      font: 12px/17px -apple-system, Roboto, Helvetica, Arial, sans-serif;
    }
    .row { display: flex; justify-content: space-between; align-items: flex-start; gap: 28px; }
    .fill { flex: 1; }
    .end { text-align: end; white-space: nowrap; }
    .secondary { color: ${colors.textSecondary}; }
    header { padding: 24px; border-radius: 12px; background: ${colors.headerBackground}; color: ${colors.onHeader}; }
    header p { color: ${colors.onHeaderSecondary}; }
    h1 { margin-bottom: 4px; font-size: 22px; line-height: 28px; }
    h2 { margin-bottom: 3px; font-size: 11px; color: ${colors.textSecondary}; font-weight: 400; }
    .details { padding: 28px 12px; }
    .details strong { font-size: 13px; }
    .balance strong { font-size: 22px; line-height: 26px; color: ${colors.primary}; }
    .stamp {
      display: inline-block; margin-top: 6px; padding: 2px 10px; font-weight: 700;
      border: 2px solid; border-radius: 6px; color: ${colors.primary};
    }
    table { width: 100%; border-collapse: collapse; }
    tr, .summary, aside { page-break-inside: avoid; }
    th, td { padding: 7px 12px; text-align: start; vertical-align: top; }
    th { background: ${colors.background}; color: ${colors.textSecondary}; font-size: 11px; }
    th:first-child { width: 54%; }
    .lines tr { border-bottom: 1px solid ${colors.border}; }
    .running-header { page-break-before: always; padding: 0 12px 13px; }
    .summary { padding-top: 14px; }
    .totals { width: 46%; }
    .totals td { padding-block: 5px; }
    .emphasized { border-top: 1px solid ${colors.border}; font-size: 14px; font-weight: 700; }
    .emphasized td { padding-block: 9px; }
    .note { padding: 5px 12px; }
    .note p { white-space: pre-wrap; }
    aside {
      margin-top: 20px; padding: 14px 16px; background: ${colors.background};
      border: 1px solid ${colors.border}; border-radius: 12px;
    }
    a { color: ${colors.primary}; text-decoration: none; }
    footer { margin-top: 20px; text-align: center; page-break-before: avoid; }
  `;
}
