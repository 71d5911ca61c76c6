import { CommonActions, type NavigationProp } from '@react-navigation/native';

import type { RouteParameters } from '../types/routes';

/** Replaces every page above the Library with the Viewer, in one action: only one design is open at a time. */
export function showViewer(
  navigation: Pick<NavigationProp<RouteParameters>, 'dispatch'>,
  designId: string,
): void {
  navigation.dispatch((state) =>
    CommonActions.reset({
      index: 1,
      routes: [
        { key: state.routes[0].key, name: 'Library' },
        { name: 'Viewer', params: { designId } },
      ],
    }),
  );
}
