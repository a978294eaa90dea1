export function HeaderTimer(): null {
  return null;
}
