import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { Navigation } from '@/components/navigation/routes';
import { useGo } from '@/components/navigation/use-go';

/** Hands the product to the screen that waits for it, or else goes back. Opened by a link, the form leads to Products. */
export function useLeaveForm(returnTo?: string): (productId: string) => void {
  const go = useGo();
  const navigation = useNavigation<Navigation>();
  const { path } = useRoute();
  return (savedProductId) => {
    const opener = navigation
      .getState()
      .routes.slice(0, -1)
      .findLast(({ name }) => name === returnTo);
    if (opener) navigation.dispatch(StackActions.popTo(opener.name, { savedProductId }, { merge: true }));
    else if (path === undefined) go.back();
    else go.toSection('Products');
  };
}
