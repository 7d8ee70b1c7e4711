import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { Section } from '~/components/Section';
import { Sheet } from '~/components/Sheet';
import type { SectionItem } from './arcade-items';

type Props = { sections: SectionItem[]; onJump: (section: SectionItem) => void; onClose: () => void };

export function JumpSheet({ sections, onJump, onClose }: Props) {
  const groupNames = [...new Set(sections.map(({ groupName }) => groupName))];
  return (
    <Sheet title="Jump to" onClose={onClose}>
      {(dismiss) =>
        groupNames.map((groupName) => (
          <Section key={groupName} title={groupName}>
            <View className="flex-row flex-wrap gap-1.5">
              {sections
                .filter((section) => section.groupName === groupName)
                .map((section) => (
                  <Chip
                    key={section.id}
                    label={section.letter}
                    aria-label={`${groupName}, ${section.letter}`}
                    onPress={() => {
                      onJump(section);
                      dismiss();
                    }}
                  />
                ))}
            </View>
          </Section>
        ))
      }
    </Sheet>
  );
}
