/** Raw brand colors. Components read the semantic names in `themes.ts`; artwork may use these. */
export const palette = {
  white: '#FFFFFF',
  cream: '#FFFDED',
  ivory: '#F1EFE2',
  sand: '#E8E5D8',
  teal950: '#081B1E',
  teal900: '#102B30',
  teal850: '#0B3238',
  teal800: '#16363C',
  teal750: '#17403F',
  teal700: '#10464D',
  teal650: '#21434A',
  mint: '#8FD3C7',
  mintLight: '#A9E0D7',
  coral: '#EB8C85',
  gold: '#F5C662',
  moonlight: '#FFF6D6',
} as const;
