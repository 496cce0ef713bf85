import type { CSSProperties, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoPerson } from 'react-icons/io5';

import { getInitials } from '@/domain/names';
import { getAvatarHue } from '@/theme/hues';
import type { Hue } from '@/theme/tokens';

function getTintStyle(hue: Hue): CSSProperties {
  return { color: `var(--${hue}-text)`, background: `var(--${hue}-tint)` };
}

export function getFillColor(hue: Hue): string {
  return `var(--${hue}-fill)`;
}

export function Dot({ hue }: { hue: Hue }): ReactNode {
  return <span className="dot" style={{ background: getFillColor(hue) }} />;
}

export function Pill({ hue, label }: { hue: Hue; label: string }): ReactNode {
  return (
    <span className="pill" style={getTintStyle(hue)}>
      {label}
    </span>
  );
}

export function IconTile({ icon: Icon, hue }: { icon: IconType; hue: Hue }): ReactNode {
  return (
    <span className="tile" style={getTintStyle(hue)} aria-hidden>
      <Icon />
    </span>
  );
}

export function Avatar({ recordId, name }: { recordId: string; name: string }): ReactNode {
  return (
    <span className="tile" style={getTintStyle(getAvatarHue(recordId))} aria-hidden>
      {getInitials(name) || <IoPerson />}
    </span>
  );
}

/** An avatar beside a name and an optional second line. */
export function Identity({
  recordId,
  name,
  detail,
}: {
  recordId: string;
  name: string;
  detail?: ReactNode;
}): ReactNode {
  return (
    <span className="row identity">
      <Avatar recordId={recordId} name={name} />
      <span className="fill">
        <strong className="truncate">{name}</strong>
        <small className="truncate">{detail}</small>
      </span>
    </span>
  );
}
