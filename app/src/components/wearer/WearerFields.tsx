import { readHomeAddress, readName, type Wearer } from '@family-sos/contract';
import { useWatch, type Path, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/tokens';
import { useCramped } from '../../styles/type';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';
import type { Photo } from '../../utils/photo';
import { PhotoButton } from '../camera/PhotoButton';
import { Field } from '../forms/Field';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { TimeZoneField } from './TimeZoneField';

interface Props<Values extends Wearer> {
  form: UseFormReturn<Values>;
  withTimeZone: boolean;
  withHomeAddress?: boolean;
  photo: Photo | null;
  onPhoto(photo: Photo | null): void;
  onEnter(): void;
}

/** The wearer's details, as they are entered at pairing and changed later. */
export function WearerFields<Values extends Wearer>(props: Props<Values>) {
  const { form, withTimeZone, withHomeAddress, photo, onPhoto, onEnter } = props;
  const { control, setFocus } = form;
  const path = (name: keyof Wearer | 'homeAddress') => name as Path<Values>;
  const name: string = useWatch({ control, name: path('wearerName') });
  const cramped = useCramped();

  return (
    <>
      <View style={[styles.photo, cramped && styles.stacked]}>
        <Avatar name={name} photo={photo} size={88} />
        <View style={!cramped && styles.buttons}>
          <PhotoButton label={photo ? 'Change photo' : 'Add a photo'} onPhoto={onPhoto} />
          {photo && <Button kind="quiet" label="Remove photo" onPress={() => onPhoto(null)} />}
        </View>
      </View>
      <Field
        control={control}
        name={path('wearerName')}
        rule={readName}
        label="Wearer's name"
        keyboard="name"
        onEnter={() => setFocus(path('phoneNumber'))}
      />
      <Field
        control={control}
        name={path('phoneNumber')}
        rule={readPhone}
        label="Watch phone number"
        hint={PHONE_HINT}
        keyboard="phone"
        onEnter={withHomeAddress ? () => setFocus(path('homeAddress')) : onEnter}
        last={!withHomeAddress}
      />
      {withHomeAddress && (
        <Field
          control={control}
          name={path('homeAddress')}
          rule={readHomeAddress}
          label="Home address (optional)"
          hint="Given to emergency contacts when the watch has no fresh position."
          keyboard="name"
          onEnter={onEnter}
          last
        />
      )}
      {withTimeZone && (
        <TimeZoneField control={control} name={path('timeZone')} onEnter={onEnter} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  buttons: { flex: 1 },
});
