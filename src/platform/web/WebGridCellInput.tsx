import {
  useLayoutEffect,
  useRef,
  useState,
  type ClipboardEvent,
  type KeyboardEvent,
  type MouseEvent,
  type ReactNode,
} from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useUnloadGuard } from '../../hooks/useUnsavedChangesGuard';
import type { GridCellInputProps, GridCommand } from '../gridCellInput';

function findKeyCommand(
  event: KeyboardEvent,
  isTyping: boolean,
  isRightToLeft: boolean,
): GridCommand | undefined {
  const move = { type: 'move', rowStep: 0, columnStep: 0, isExtending: event.shiftKey } as const;
  const rightStep = isRightToLeft ? -1 : 1;
  const modifier = event.ctrlKey || event.metaKey ? 'Control+' : '';
  switch (modifier + event.key) {
    case 'ArrowUp':
      return { ...move, rowStep: -1 };
    case 'ArrowDown':
      return { ...move, rowStep: 1 };
    case 'ArrowLeft':
      return { ...move, columnStep: -rightStep };
    case 'ArrowRight':
      return { ...move, columnStep: rightStep };
    case 'Control+ArrowUp':
      return { ...move, rowStep: -Infinity };
    case 'Control+ArrowDown':
      return { ...move, rowStep: Infinity };
    case 'Enter':
      return { ...move, rowStep: event.shiftKey ? -1 : 1, isExtending: false };
    case 'Control+d':
      return { type: 'fillDown' };
    case 'Control+z':
      return { type: 'undo' };
    case 'Delete':
    case 'Backspace':
      return isTyping ? undefined : { type: 'clear' };
    default:
      return undefined;
  }
}

export function WebGridCellInput({
  value,
  placeholder,
  accessibilityLabel,
  textStyle,
  isActive,
  isTabStop,
  isInvalid,
  onSelect,
  onCommit,
  onCommand,
  getSelectionText,
}: GridCellInputProps): ReactNode {
  const { isRightToLeft } = useAppTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTyping = typedText !== null;
  useUnloadGuard(isTyping);

  useLayoutEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    }
  }, [isActive]);

  // The whole value stays selected until typing starts, so the first key replaces it.
  useLayoutEffect(() => {
    if (!isTyping && document.activeElement === inputRef.current) {
      inputRef.current?.select();
    }
  }, [isTyping, value]);

  function commitTypedText(): void {
    if (isTyping) {
      onCommit(typedText);
      setTypedText(null);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const command = findKeyCommand(event, isTyping, isRightToLeft);
    if (command) {
      event.preventDefault();
      commitTypedText();
      onCommand(command);
    } else if (event.key === 'Escape') {
      setTypedText(null);
    }
  }

  function handleMouseDown(event: MouseEvent<HTMLInputElement>): void {
    event.preventDefault();
    onSelect(event.shiftKey);
    if (!event.shiftKey) {
      event.currentTarget.focus();
    }
  }

  function handlePaste(event: ClipboardEvent): void {
    event.preventDefault();
    setTypedText(null);
    onCommand({ type: 'paste', text: event.clipboardData.getData('text/plain') });
  }

  function handleCopy(event: ClipboardEvent): void {
    event.preventDefault();
    event.clipboardData.setData('text/plain', getSelectionText());
  }

  function handleFocus(): void {
    inputRef.current?.select();
    if (!isActive) {
      onSelect(false);
    }
  }

  return (
    <input
      ref={inputRef}
      aria-label={accessibilityLabel}
      aria-invalid={isInvalid}
      value={typedText ?? value}
      placeholder={placeholder}
      tabIndex={isTabStop ? 0 : -1}
      inputMode="numeric"
      autoComplete="off"
      dir="ltr"
      onChange={event => setTypedText(event.target.value)}
      onFocus={handleFocus}
      onBlur={commitTypedText}
      onKeyDown={handleKeyDown}
      onMouseDown={handleMouseDown}
      onMouseEnter={event => event.buttons === 1 && onSelect(true)}
      onPaste={handlePaste}
      onCopy={handleCopy}
      style={{
        ...textStyle,
        flex: 1,
        width: '100%',
        padding: 0,
        border: 0,
        background: 'none',
        textAlign: 'center',
        fontVariantNumeric: 'tabular-nums',
        cursor: 'cell',
      }}
    />
  );
}
