import {
  type ColumnDef,
  getCoreRowModel,
  type Header,
  type TableOptions,
  useReactTable,
} from '@tanstack/react-table';
import type { ReactNode } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';

/** `wide-only` columns are hidden on narrow windows. */
export type Column<Row> = ColumnDef<Row> & {
  meta?: { className: 'numeric' | 'wide-only' | 'compact' };
};

interface DataTableProps<Row> extends Omit<TableOptions<Row>, 'getCoreRowModel'> {
  label: string;
}

const ARIA_SORT = { asc: 'ascending', desc: 'descending' } as const;

function getClassName<Row>(columnDef: ColumnDef<Row>): string | undefined {
  return (columnDef as Column<Row>).meta?.className;
}

/** Calls a renderer directly. As a component, an inline one would remount and lose its focus. */
function renderContent<Context extends object>(
  renderer: string | ((context: Context) => ReactNode) | undefined,
  context: Context,
): ReactNode {
  return typeof renderer === 'function' ? renderer(context) : renderer;
}

export function DataTable<Row>({ label, ...options }: DataTableProps<Row>): ReactNode {
  // eslint-disable-next-line react-hooks/incompatible-library -- The dashboard does not use React Compiler.
  const table = useReactTable({
    enableSorting: false,
    manualPagination: true,
    ...options,
    getCoreRowModel: getCoreRowModel(),
  });
  return (
    <div className="table-scroll">
      <table aria-label={label}>
        <thead>
          <tr>
            {table.getFlatHeaders().map((header) => (
              <HeaderCell key={header.id} header={header} />
            ))}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map((row) => (
            <tr key={row.id} data-selected={row.getIsSelected()}>
              {row.getAllCells().map((cell) => (
                <td key={cell.id} className={getClassName(cell.column.columnDef)}>
                  {renderContent(cell.column.columnDef.cell, cell.getContext())}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function HeaderCell<Row>({ header }: { header: Header<Row, unknown> }): ReactNode {
  const { column } = header;
  const direction = column.getIsSorted();
  const content = renderContent(column.columnDef.header, header.getContext());
  return (
    <th
      scope="col"
      className={getClassName(column.columnDef)}
      aria-sort={direction ? ARIA_SORT[direction] : undefined}
    >
      {column.getCanSort() ? (
        <button type="button" className="sort-button" onClick={column.getToggleSortingHandler()}>
          {content}
          {direction === 'asc' && <IoArrowUp aria-hidden />}
          {direction === 'desc' && <IoArrowDown aria-hidden />}
        </button>
      ) : (
        content
      )}
    </th>
  );
}
