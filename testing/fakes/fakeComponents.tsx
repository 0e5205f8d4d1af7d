import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { DatePickerProps, DocumentViewProps, MapViewProps } from '@/src/services';

/** Shows each marker as a button named by its title. */
export function FakeMapView({ markers, onMarkersPress }: MapViewProps): ReactElement {
  return (
    <View>
      {markers.map(({ id, title }) => (
        <Pressable key={id} role="button" aria-label={title} onPress={() => onMarkersPress([id])} />
      ))}
    </View>
  );
}

/** An input labelled by `title`. Changing its text to a date within the range picks that date. */
export function FakeDatePicker(props: DatePickerProps): ReactElement | null {
  function pickDate(date: string): void {
    if (date >= props.minimumDate && date <= props.maximumDate) {
      props.onChange(date);
      props.onClose();
    }
  }

  return props.isOpen ? (
    <TextInput aria-label={props.title} value={props.value} onChangeText={pickDate} />
  ) : null;
}

export function FakeDocumentView({ file }: DocumentViewProps): ReactElement {
  return <View accessible role="document" aria-label={file.title} />;
}
