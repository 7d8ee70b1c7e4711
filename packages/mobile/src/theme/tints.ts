export const TINT_CLASSES = {
  green: 'bg-tintGreen',
  purple: 'bg-tintPurple',
  orange: 'bg-tintOrange',
  blue: 'bg-tintBlue',
  yellow: 'bg-tintYellow',
  red: 'bg-tintRed',
};

export type Tint = keyof typeof TINT_CLASSES;

const CARD_TINTS: Tint[] = ['green', 'purple', 'orange', 'blue', 'yellow'];

export function getCardTint(cardIndex: number): Tint {
  return CARD_TINTS[cardIndex % CARD_TINTS.length];
}
