import { useState } from "react";

export function useTextScale(): number {
  return useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16)[0];
}
