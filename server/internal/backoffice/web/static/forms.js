// Progressive enhancements for forms. Every page also works without them.

/** POST forms whose values the server has not stored. */
const unsavedForms = new Set(
  [...document.querySelectorAll('form[method="post"] [data-unsaved]')].map((element) =>
    element.closest('form'),
  ),
);

document.addEventListener('input', ({ target }) => {
  if (target.form?.method === 'post' && !target.form.hasAttribute('data-discardable')) {
    unsavedForms.add(target.form);
  }
});

window.addEventListener('beforeunload', (event) => {
  if (unsavedForms.size > 0) {
    event.preventDefault();
    clearBusyState();
  }
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  const question = event.submitter?.dataset.confirm;
  if (form.hasAttribute('aria-busy') || (question && !window.confirm(question))) {
    event.preventDefault();
    return;
  }
  unsavedForms.delete(form);
  if (form.method === 'post') {
    form.setAttribute('aria-busy', 'true');
  }
});

function clearBusyState() {
  for (const form of document.forms) {
    form.removeAttribute('aria-busy');
  }
}

// A submission can end with this page still open: after Stop, or after Back.
window.addEventListener('pageshow', clearBusyState);
window.navigation?.addEventListener('navigateerror', clearBusyState);
document.addEventListener('input', clearBusyState);

document.addEventListener('change', ({ target }) => {
  if (target.dataset.maxBytes) {
    const isTooLarge = [...target.files].some(({ size }) => size > Number(target.dataset.maxBytes));
    target.setCustomValidity(isTooLarge ? target.dataset.sizeError : '');
    target.reportValidity();
  }
});

document.addEventListener('click', ({ target }) => {
  if (target.closest('[data-print]')) {
    window.print();
  }
});

document.querySelector('[aria-invalid="true"]')?.focus();
