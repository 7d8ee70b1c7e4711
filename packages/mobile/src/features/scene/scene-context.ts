import { createContext, use } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type Scene = {
  /** The height at which the jacket is drawn. */
  fullJacketHeight: number;
  /** The height to which it is scaled: less while the sheet is scrolled or the keyboard is open. */
  jacketHeight: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  expandJacket(): void;
};

export const SceneContext = createContext<Scene | null>(null);

export function useScene(): Scene {
  const scene = use(SceneContext);
  if (!scene) throw new Error('SceneContext is null: the component must be rendered inside SceneScreen');
  return scene;
}
