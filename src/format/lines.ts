/** Puts each non-empty part on its own line, so that each keeps the direction of its script. */
export function joinLines(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\n');
}
