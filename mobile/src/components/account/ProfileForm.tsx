import { type User, profileFields } from '@saleta/core/contracts/account';
import { formatPhone } from '@saleta/core/brazil/phone';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  useChooseProfilePhoto,
  useRemoveProfilePhoto,
  useUpdateProfile,
} from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { usePlaceSuggestions } from '../../hooks/places';
import { useWords } from '../../i18n/use-words';
import { FormScreen } from '../chrome/FormScreen';
import { PlaceRows, regionOf } from '../explore/PlaceRows';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Camera, Trash2 } from '../ui/icons';
import { AS, TextField } from '../ui/TextField';

const schema = profileFields.pick({ name: true, phone: true, city: true, bio: true });

export function ProfileForm({ me }: { me: User }): ReactNode {
  const { t } = useWords();
  const update = useUpdateProfile();
  const choosePhoto = useChooseProfilePhoto();
  const removePhoto = useRemoveProfilePhoto();
  const form = useSchemaForm(schema, {
    name: me.name,
    phone: formatPhone(me.phone ?? ''),
    city: me.city ?? '',
    bio: me.bio ?? '',
  });
  const city = form.field('city');
  const [settledCity, setSettledCity] = useState(city.value);
  const suggestions =
    usePlaceSuggestions(city.value === settledCity ? '' : (city.value ?? '')).data ?? [];

  function chooseCity(name: string): void {
    city.onChange(name);
    setSettledCity(name);
  }

  return (
    <FormScreen title={t('account.editProfile')} form={form} onSave={(body) => update({ body })}>
      <View className="flex-row items-center gap-3">
        <Avatar person={me} size={72} />
        <Button
          kind="secondary"
          icon={Camera}
          label={t('account.changePhoto')}
          needsNetwork
          onPress={choosePhoto}
        />
        {me.photoUrl !== null && (
          <IconButton
            icon={Trash2}
            color="danger"
            label={t('account.removePhoto')}
            needsNetwork
            onPress={() => removePhoto({})}
          />
        )}
      </View>
      <TextField
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        {...AS.name}
        {...form.field('name')}
      />
      <TextField
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        {...AS.phone}
        {...form.field('phone')}
      />
      <TextField
        label={t('account.city')}
        hint={t('account.cityHint')}
        autoCorrect={false}
        {...city}
      />
      <PlaceRows
        places={suggestions.filter(({ precision }) => precision === 'city').slice(0, 3)}
        onPress={(place) => chooseCity(`${place.name}, ${regionOf(place)}`)}
      />
      <TextField
        label={t('account.bio')}
        hint={t('account.bioHint')}
        multiline
        {...form.field('bio')}
      />
    </FormScreen>
  );
}
