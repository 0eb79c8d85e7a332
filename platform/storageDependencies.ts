import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Dependencies } from '@/services/ports';

export const storageDependencies: Pick<Dependencies, 'storage' | 'openDatabase' | 'createId'> = {
  storage: AsyncStorage,
  // plugins/withIosBackupExclusion covers only expo-sqlite's default directory.
  openDatabase: () => openDatabaseAsync('listening-log.db'),
  createId: randomUUID,
};
