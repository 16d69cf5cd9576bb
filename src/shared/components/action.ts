/** A labelled action offered by a banner, empty state, menu or toast. */
export interface Action {
  label: string;
  onPress: () => void;
}
