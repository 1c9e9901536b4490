import {
  CommonActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { autorun, compareShallow } from 'mobx';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useAppStores } from '../hooks/useAppStores';
import type { LinkTarget } from '../stores/reminders/DeepLinkStore';

type Navigation = NavigationContainerRef<ParamListBase>;

interface DeepLinkBindings {
  navigationContainerRef: RefObject<Navigation | null>;
  onReady: () => void;
}

/** Resets the stack, so a form with unsaved input asks before it closes. */
function openTarget(navigation: Navigation, { projectId }: LinkTarget): void {
  const openRoutes = navigation.getRootState()?.routes ?? [];
  const expectedRoutes = [
    { name: 'ProjectList', params: undefined },
    ...(projectId === undefined
      ? []
      : [{ name: 'ProjectDetail', params: { projectId } }]),
  ];
  // A screen that is already open keeps its filter and scroll position.
  const routes = expectedRoutes.map((expected) => ({
    ...expected,
    key: openRoutes.find(
      ({ name, params }) =>
        name === expected.name && compareShallow(params, expected.params),
    )?.key,
  }));
  navigation.dispatch(
    CommonActions.reset({ index: routes.length - 1, routes }),
  );
}

/** Opens the target of each link and notification press above the list. */
export function useDeepLinks(): DeepLinkBindings {
  const { deepLinks } = useAppStores();
  const navigationContainerRef = useRef<Navigation>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void deepLinks.handleLaunch();
  }, [deepLinks]);

  useEffect(
    () =>
      autorun(() => {
        const navigation = navigationContainerRef.current;
        if (deepLinks.pendingTarget && isReady && navigation) {
          openTarget(navigation, deepLinks.pendingTarget);
          deepLinks.setPendingTarget(undefined);
        }
      }),
    [deepLinks, isReady],
  );

  return { navigationContainerRef, onReady: () => setIsReady(true) };
}
