// The ARIA combobox pattern. data-source is a URL that returns {items: [{value, label, detail}]}.

const DEBOUNCE_MS = 120;
const REQUEST_TIMEOUT_MS = 10_000;

function createOption({ value, label, detail }, id) {
  const option = Object.assign(document.createElement('li'), { id, role: 'option' });
  option.dataset.value = value;
  option.append(
    label,
    Object.assign(document.createElement('span'), { className: 'muted', textContent: detail }),
  );
  return option;
}

async function fetchItems(source, query) {
  const url = new URL(source, window.location.href);
  url.searchParams.set('query', query);
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return (await response.json()).items;
}

function initializeCombobox(container) {
  const input = container.querySelector('input');
  const listbox = container.querySelector('[role="listbox"]');
  const status = container.querySelector('[role="status"]');
  let activeIndex = -1;
  let debounceTimer;

  function activateOption(index) {
    activeIndex = index;
    [...listbox.children].forEach((option, optionIndex) => {
      option.ariaSelected = String(optionIndex === index);
    });
    input.setAttribute('aria-activedescendant', listbox.children[index]?.id ?? '');
    listbox.children[index]?.scrollIntoView({ block: 'nearest' });
  }

  function showItems(items, statusText = '') {
    listbox.replaceChildren(
      ...items.map((item, index) => createOption(item, `${listbox.id}-${index}`)),
    );
    listbox.hidden = items.length === 0;
    input.ariaExpanded = String(items.length > 0);
    status.textContent = statusText;
    activateOption(-1);
  }

  function selectOption(option) {
    clearTimeout(debounceTimer);
    input.value = option.dataset.value;
    showItems([]);
  }

  async function searchItems() {
    const query = input.value;
    const items = await fetchItems(container.dataset.source, query).catch(() => null);
    if (query !== input.value || document.activeElement !== input) {
      return;
    }
    if (items === null) {
      showItems([], container.dataset.errorText);
    } else {
      showItems(items, items.length === 0 ? container.dataset.emptyText : '');
    }
  }

  input.addEventListener('input', () => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(searchItems, DEBOUNCE_MS);
  });
  input.addEventListener('blur', () => showItems([], status.textContent));
  input.addEventListener('keydown', (event) => {
    const optionCount = listbox.children.length;
    if (event.key === 'ArrowDown' && optionCount === 0) {
      searchItems();
    } else if (event.key === 'ArrowDown') {
      activateOption((activeIndex + 1) % optionCount);
    } else if (event.key === 'ArrowUp' && optionCount > 0) {
      activateOption(activeIndex > 0 ? activeIndex - 1 : optionCount - 1);
    } else if (event.key === 'Enter' && activeIndex >= 0) {
      selectOption(listbox.children[activeIndex]);
    } else if (event.key === 'Escape') {
      showItems([]);
    } else {
      return;
    }
    event.preventDefault();
  });

  // mousedown precedes the input's blur, which removes the options.
  listbox.addEventListener('mousedown', (event) => {
    event.preventDefault();
    const option = event.target.closest('[role="option"]');
    if (option) {
      selectOption(option);
    }
  });
}

document.querySelectorAll('.combobox').forEach(initializeCombobox);
