import { StyleSheet, type ViewStyle } from 'react-native';

export const MODAL_TEST_ID = 'modal';

/** A host component, as `screen.toJSON()` describes it. */
interface HostNode {
  type: string;
  props: Record<string, unknown>;
  children: (HostNode | string)[] | null;
}

function getText(node: HostNode | string): string {
  return typeof node === 'string'
    ? node
    : String(node.props.accessibilityLabel ?? node.children?.map(getText).join(' ') ?? '');
}

function isControl({ type, props }: HostNode): boolean {
  return 'onClick' in props || 'onPress' in props || /TextInput|Switch/.test(type);
}

function isVerticalScrollView({ type, props }: HostNode): boolean {
  return type === 'RCTScrollView' && !props.horizontal;
}

function isDismissingKeyboardOnTap({ type, props }: HostNode): boolean {
  return type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled';
}

function getStyle(node: HostNode | string): ViewStyle {
  return typeof node === 'string' ? {} : (StyleSheet.flatten(node.props.style as ViewStyle) ?? {});
}

/** Yoga gives a row's only flexible child a flexBasis of 0, if it can both grow and shrink. */
function isWrapIgnored(node: HostNode): boolean {
  if (getStyle(node).flexWrap !== 'wrap') {
    return false;
  }
  const [flexibleStyle, ...otherFlexibleStyles] = (node.children ?? [])
    .map(getStyle)
    .filter(({ flex, flexGrow, flexShrink }) => flex || flexGrow || flexShrink);
  return (
    Boolean(flexibleStyle?.flexGrow && flexibleStyle.flexShrink) && otherFlexibleStyles.length === 0
  );
}

function findFault(node: HostNode | string, ancestors: HostNode[]): string | undefined {
  if (typeof node === 'string') {
    return ancestors.at(-1)?.type === 'Text' ? undefined : 'Text outside <Text>';
  }
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    return 'A control inside an accessible view, where a screen reader cannot reach it';
  }
  if (isVerticalScrollView(node) && ancestors.some(isVerticalScrollView)) {
    return 'A vertical list or scroll view inside another';
  }
  if (node.type === 'TextInput' && ancestors.some(isDismissingKeyboardOnTap)) {
    return 'An input in a scroll view whose first tap only closes the keyboard';
  }
  if (isWrapIgnored(node)) {
    return 'A flexWrap that a phone ignores, where <Row isWrapping> is needed';
  }
  return undefined;
}

/** Describes what works in a browser but fails on a phone, in `node` and its descendants. */
export function listPhoneFaults(node: HostNode | string, ancestors: HostNode[] = []): string[] {
  const fault = findFault(node, ancestors);
  if (fault) {
    return [`${fault}: ${getText(node).slice(0, 60)}`];
  }
  if (typeof node === 'string') {
    return [];
  }
  // A phone draws a modal outside the views that contain it.
  const childAncestors = node.props.testID === MODAL_TEST_ID ? [node] : [...ancestors, node];
  return (node.children ?? []).flatMap(child => listPhoneFaults(child, childAncestors));
}
