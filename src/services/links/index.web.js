export function watchLinks(onLink) {
  const {pathname} = location;
  if (pathname !== '/') {
    // A link acts once: a reload must not follow it again.
    history.replaceState(null, '', '/');
    onLink(pathname);
  }
  return () => {};
}
