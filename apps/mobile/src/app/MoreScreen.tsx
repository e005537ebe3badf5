import { StackActions } from '@react-navigation/native';
import { inLanguage, useCommonText, useLanguage, useMe } from '../platform';
import { navigationRef } from '../platform/navigation/navigate';
import { Board, Row, Screen, Section, Text } from '../ui';
import { useScreenMap } from './screenMap';
import { useGroupText } from './strings';

export default function MoreScreen() {
  const groupName = useGroupText();
  const common = useCommonText();
  const language = useLanguage();
  const me = useMe();
  const { groups } = useScreenMap();
  return (
    <Screen width="form">
      <Board
        label={common(me.role)}
        value={<Text variant="title">{me.org.name}</Text>}
        note={me.name !== me.org.name && me.name}
      />
      {groups.map(({ group, screens }) => (
        <Section key={group} title={groupName(group)} flush>
          {screens.map(({ name, title, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={inLanguage(title, language)}
              onPress={() => navigationRef.dispatch(StackActions.push(name))}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
