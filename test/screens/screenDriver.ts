import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AXIS_WIDTH } from '@features/common/chart/ChartAxes';
import type { MapViewProps } from '@services/mapView';

type Queries = ReturnType<typeof within>;
type Element = typeof screen.root;

const SCREEN_SIZE = { width: 390, height: 760 };
const CONTENT_HEIGHT = 100;
/** One frame, which also runs the zero-delay timers of checkpoints and navigation. */
const FRAME_MS = 17;

const laidOutElements = new WeakSet<Element>();

function findHostElements(isMatch: (props: Element['props']) => boolean): Element[] {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && isMatch(props),
  );
}

/** A view is as wide as the screen. It fills the screen's height only if it flexes. */
function getLayout({ props }: Element) {
  const { height, flex } = StyleSheet.flatten(props.style) ?? {};
  const defaultHeight = flex ? SCREEN_SIZE.height : CONTENT_HEIGHT;
  return { x: 0, y: 0, width: SCREEN_SIZE.width, height: height ?? defaultHeight };
}

/** Calls `onLayout` of each new view, as the native renderer does. Returns their number. */
function layOutNewElements(): number {
  const elements = findHostElements((props) => props.onLayout !== undefined).filter(
    (element) => !laidOutElements.has(element),
  );
  act(() => {
    for (const element of elements) {
      laidOutElements.add(element);
      element.props.onLayout({
        nativeEvent: { layout: getLayout(element) },
        persist: () => undefined,
      });
    }
  });
  return elements.length;
}

/** Advances the fake clock by at least `durationMs`, and runs the renders and layouts it causes. */
export async function advanceTime(durationMs = 0): Promise<void> {
  // Effects run when `act` ends, so the timers that they set need a further round.
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  do {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  } while (layOutNewElements() > 0);
}

/** Runs an action from outside the screens, such as an event of a fake service. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime();
}

export async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name: string | RegExp, queries: Queries = screen): Promise<void> {
  return pressElement(queries.getByRole('button', { name }));
}

/** Presses a button twice before the app can render the result of the first press. */
export async function doublePressButton(name: string, queries: Queries = screen): Promise<void> {
  const button = queries.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function selectTab(name: string): Promise<void> {
  return pressElement(screen.getByRole('tab', { name }));
}

export function selectRadio(name: string): Promise<void> {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name: string): Promise<void> {
  return pressElement(screen.getByRole('switch', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns the open sheets and dialogs. `getByRole` omits them, since they are not focusable. */
export function listDialogs(): Element[] {
  return findHostElements((props) => props.role === 'dialog');
}

/** Returns queries limited to the topmost sheet or dialog. */
export function withinDialog(): Queries {
  const dialog = listDialogs().at(-1);
  if (!dialog) throw new Error('No element has role="dialog".');
  return within(dialog);
}

export function closeDialog(): Promise<void> {
  return pressElement(withinDialog().getAllByLabelText('Close')[0]!);
}

/** Returns queries limited to the library card of the track called `name`. */
export function withinCard(name: string): Queries {
  return within(screen.getByRole('button', { name }));
}

/** Returns the props of the map on the focused screen. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map-view').props as MapViewProps;
}

export function getLayerPaint(layerId: string) {
  return getMapProps().layers.find(({ id }) => id === layerId)?.paint;
}

/** Drags across the elevation chart and ends at `fraction` of its width. */
export async function dragChartTo(fraction: number): Promise<void> {
  const x = AXIS_WIDTH + fraction * SCREEN_SIZE.width;
  await runAction(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.BEGAN, x: AXIS_WIDTH },
      { state: State.ACTIVE, x: AXIS_WIDTH },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}
