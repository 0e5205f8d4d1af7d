// A back link returns to its list with the filters and the page number that this tab last had there.

if (document.querySelector('.guest-page')) {
  sessionStorage.clear();
} else {
  sessionStorage.setItem(location.pathname, location.search);
}

for (const link of document.querySelectorAll('.back-link')) {
  link.search ||= sessionStorage.getItem(link.pathname) ?? '';
}
