import { useCallback, useState } from 'react';

/** The state of one menu that a list's rows share. `item` stays set after the menu has closed. */
export function useItemMenu() {
  const [item, setItem] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  const openMenu = useCallback((selectedItem) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);

  return { item, isOpen, openMenu, closeMenu: () => setIsOpen(false) };
}
