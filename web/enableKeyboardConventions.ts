// react-native-web presses only buttons with Space, and has no arrow-key movement.

const CHOICE_SELECTOR =
  ':is([role=radio], [role=tab], [role=checkbox], [role=switch], [role=option]):not(input)';
const ARROW_STEPS: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

function findAdjacentChoice(choice: HTMLElement, key: string): HTMLElement | undefined {
  const step = ARROW_STEPS[key];
  const group = choice.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group) {
    return undefined;
  }
  const isMirrored = document.dir === 'rtl' && (key === 'ArrowLeft' || key === 'ArrowRight');
  const choices = Array.from(group.querySelectorAll<HTMLElement>(CHOICE_SELECTOR));
  return choices.at((choices.indexOf(choice) + (isMirrored ? -step : step)) % choices.length);
}

function handleKeyDown(event: KeyboardEvent): void {
  const { target, key } = event;
  if (
    event.altKey ||
    event.metaKey ||
    !(target instanceof HTMLElement) ||
    !target.matches(CHOICE_SELECTOR)
  ) {
    return;
  }
  const adjacentChoice = findAdjacentChoice(target, key);
  if (adjacentChoice) {
    event.preventDefault();
    adjacentChoice.focus();
  } else if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) {
      target.click();
    }
  }
}

export function enableKeyboardConventions(): void {
  document.addEventListener('keydown', handleKeyDown);
}
