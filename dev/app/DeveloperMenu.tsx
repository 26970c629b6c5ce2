import { DARK_PALETTE } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AppStore } from '../../src/store/storeTypes';
import type { DevServices } from './createDevServices';
import { listDeveloperCommands, type DeveloperCommand } from './developerCommands';

export function DeveloperMenu({
  services,
  store,
}: {
  services: DevServices;
  store: AppStore;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  function runCommand(command: DeveloperCommand): unknown {
    setIsOpen(false);
    return command.run();
  }

  return (
    <View style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <Pressable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.toggle}>Developer menu</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.groups}>
          {Object.entries(listDeveloperCommands(services, store)).map(([title, commands]) => (
            <View key={title} style={styles.group}>
              <Text style={styles.groupTitle}>{title}</Text>
              {commands.map(command => (
                <Pressable key={command.label} role="button" onPress={() => runCommand(command)}>
                  <Text style={styles.command}>{command.label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: DARK_PALETTE.background },
  toggle: { padding: 5, fontSize: 11, textAlign: 'center', color: DARK_PALETTE.secondary },
  groups: { maxHeight: 320 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, padding: 6 },
  groupTitle: { width: 76, fontSize: 12, color: DARK_PALETTE.secondary },
  command: {
    padding: 10,
    borderRadius: 8,
    fontSize: 13,
    color: DARK_PALETTE.text,
    backgroundColor: DARK_PALETTE.muted,
  },
});
