const storageKey = `ticks:${location.pathname}`;
const checkboxes = [...document.querySelectorAll('input')];
const statusText = document.querySelector('#status');
const toggleButton = document.querySelector('#toggle-ticked');
const untickButton = document.querySelector('#untick-all');

function getTickedValues() {
  return checkboxes.filter(checkbox => checkbox.checked).map(checkbox => checkbox.value);
}

function renderSummary() {
  const tickedCount = getTickedValues().length;
  statusText.textContent =
    tickedCount === checkboxes.length
      ? 'That’s everything'
      : `${tickedCount} of ${checkboxes.length} in your basket`;
  document.querySelector('progress').value = tickedCount;
  toggleButton.disabled = tickedCount === 0;
  untickButton.disabled = tickedCount === 0;
}

function saveTicks() {
  renderSummary();
  localStorage.setItem(storageKey, JSON.stringify(getTickedValues()));
}

function restoreTicks() {
  const tickedValues = new Set(JSON.parse(localStorage.getItem(storageKey)));
  for (const checkbox of checkboxes) {
    checkbox.checked = tickedValues.has(checkbox.value);
  }
  renderSummary();
}

document.addEventListener('change', saveTicks);
// Another tab with the same list changed a tick.
window.addEventListener('storage', restoreTicks);
document.querySelector('#print').addEventListener('click', () => window.print());

toggleButton.addEventListener('click', () => {
  const isHidden = document.body.classList.toggle('hides-ticked');
  toggleButton.textContent = isHidden ? 'Show ticked' : 'Hide ticked';
});

untickButton.addEventListener('click', () => {
  for (const checkbox of checkboxes) {
    checkbox.checked = false;
  }
  saveTicks();
});

restoreTicks();
