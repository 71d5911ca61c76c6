import { CommonActions, StackActions, type NavigationProp } from '@react-navigation/native';
import type { StoreApi } from 'zustand';

import type { ArchiveSessionState } from '../stores/archiveSession';
import type { RouteParameters } from '../types/routes';

/** A small archive with one design reaches the Viewer within this time, without the page. */
const PROGRESS_DELAY_MS = 300;
const SHEET_ROUTE_NAMES: readonly (keyof RouteParameters)[] = ['FabricSheet', 'HoopSheet'];

/** Shows the page for the selection, or for work that takes long. Returns the function that closes it. */
export function presentArchivePage(
  navigation: Pick<NavigationProp<RouteParameters>, 'dispatch'>,
  session: StoreApi<ArchiveSessionState>,
): () => void {
  const timer = setTimeout(showPage, PROGRESS_DELAY_MS);
  const unsubscribe = session.subscribe(({ phase }) => phase === 'selecting' && showPage());
  let isShown = false;

  function stopWaiting(): void {
    clearTimeout(timer);
    unsubscribe();
  }

  function showPage(): void {
    stopWaiting();
    isShown = true;
    // iOS would present a page that is pushed above a sheet as a modal too.
    navigation.dispatch(({ routes, index }) =>
      SHEET_ROUTE_NAMES.includes(routes[index].name)
        ? StackActions.replace('ArchiveImport')
        : StackActions.push('ArchiveImport'),
    );
  }

  return () => {
    stopWaiting();
    if (!isShown) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'ArchiveImport');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
