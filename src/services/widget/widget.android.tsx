import { File, Paths } from 'expo-file-system';
import type { JSX } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { RADIUS, SPACE, TYPE } from '@/theme/metrics';
import { emptyWidget, WIDGET_NAME, type WidgetColours, type WidgetContent } from './content';

const store = (): File => new File(Paths.document, 'widget.json');

const CARD = {
  width: 'match_parent',
  height: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
  padding: SPACE.s,
  borderRadius: RADIUS.hero,
} as const;
const LINE = { fontWeight: 'bold', textAlign: 'center' } as const;

function draw({ name, size, light, dark }: WidgetContent): WidgetRepresentation {
  const card = ({ surface, text, accentText }: WidgetColours): JSX.Element => (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${name} ${size}`}
      style={{ ...CARD, backgroundColor: surface }}
    >
      <TextWidget text={name} maxLines={1} truncate="END" style={{ ...LINE, fontSize: TYPE.body, color: text }} />
      {size !== '' && (
        <TextWidget text={size} maxLines={2} style={{ ...LINE, fontSize: TYPE.title, color: accentText }} />
      )}
    </FlexWidget>
  );
  return { light: card(light), dark: card(dark) };
}

/** Android asks for a drawing when the widget is added or resized and after a restart, with the app closed. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const file = store();
    renderWidget(draw(file.exists ? (JSON.parse(await file.text()) as WidgetContent) : emptyWidget('system')));
  });
}

export async function showOnWidget(content: WidgetContent): Promise<void> {
  store().write(JSON.stringify(content));
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => draw(content) });
}
