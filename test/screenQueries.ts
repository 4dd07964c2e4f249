import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** The label of a programme row or a grid block has a time range. */
const PROGRAMME_LABEL = /, \d\d:\d\d–\d\d:\d\d.*$/;

/** Jest's View, Text and TextInput skip the conversion of `aria-label`. A Switch has none. */
export function getLabel({ type, props }) {
  return props.accessibilityLabel ?? (/Switch/.test(type) ? undefined : props['aria-label']);
}

export function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** The native switch names its value `on` on Android and `value` on iOS. */
export function isSwitchOn(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

/** Returns the ancestors of `element`, the nearest first. */
export function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** Returns the sum of the `top` or `left` styles of `element` and its ancestors. */
export function getOffset(element, edge) {
  const elements = [element, ...listAncestors(element)];
  return elements.reduce((offset, item) => offset + (getStyle(item)[edge] ?? 0), 0);
}

/** Returns the matching elements of the focused screen. */
export function listElements(isMatch) {
  return screen.root.queryAll((element) => isMatch(element) && !isHiddenFromAccessibility(element));
}

/** A recycling list positions its rows, so their order in the tree is not their visible order. */
function sortByPosition(elements) {
  return elements.toSorted((first, second) => getOffset(first, 'top') - getOffset(second, 'top'));
}

/** Returns the screen reader labels that match `pattern`, from top to bottom. */
export function listLabels(pattern) {
  return sortByPosition(screen.queryAllByLabelText(pattern)).map(getLabel);
}

export function listHeadings() {
  return sortByPosition(screen.queryAllByRole('heading')).map(getText);
}

/** Returns the label of each programme up to its time range, from top to bottom. */
export function listProgrammes() {
  return listLabels(PROGRAMME_LABEL).map((label) => label.replace(PROGRAMME_LABEL, ''));
}

/** Returns the texts and labels of the focused screen, including `aria-hidden` ruler ticks. */
export function listScreenStrings() {
  const texts = screen.root.queryAll(
    ({ type, parent }) => type === 'Text' && !isHiddenFromAccessibility(parent)
  );
  return [...texts.map(getText), ...listLabels(/./)];
}

/** Returns the distance in dp from the ruler's tick with `tickText` to the now-line. */
export function measureNowLine(tickText) {
  const { parent: lineView, props } = screen.getByTestId('now-line');
  const lineX = getOffset(lineView, 'left') + props.width / 2;
  const [tick] = lineView.parent.queryAll((element) => getText(element) === tickText);
  return lineX - getOffset(tick, 'left');
}
