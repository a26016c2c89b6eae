import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Session, User } from "@tribal-news/contract";
import * as SecureStore from "expo-secure-store";

const TOKENS = "tokens";
// Apart from the tokens, since the keychain refuses large values and outlives a reinstall.
const PROFILE = "profile";
// The background task reads the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether a sign-in ends by itself unless the person asks to stay signed in. */
export const offersStaySignedIn: boolean = false;

export async function readVault(): Promise<Session | null> {
  const [tokens, profile] = await Promise.all([
    SecureStore.getItemAsync(TOKENS, OPTIONS),
    AsyncStorage.getItem(PROFILE),
  ]);
  if (!tokens || !profile) return null;
  return { ...(JSON.parse(tokens) as Omit<Session, "user">), user: JSON.parse(profile) as User };
}

/** `stay` is left out to keep the choice made at sign-in. */
export async function writeVault({ user, ...tokens }: Session, _stay?: boolean): Promise<void> {
  await SecureStore.setItemAsync(TOKENS, JSON.stringify(tokens), OPTIONS);
  await AsyncStorage.setItem(PROFILE, JSON.stringify(user));
}

export async function clearVault(): Promise<void> {
  await AsyncStorage.removeItem(PROFILE);
  await SecureStore.deleteItemAsync(TOKENS, OPTIONS);
}
