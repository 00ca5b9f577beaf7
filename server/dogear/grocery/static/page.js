const storageKey = `checked:${location.pathname}`;
const checkboxes = [...document.querySelectorAll('input')];
const statusText = document.querySelector('#status');
const toggleButton = document.querySelector('#toggle-checked');
const uncheckButton = document.querySelector('#uncheck-all');

function getCheckedValues() {
  return checkboxes.filter(checkbox => checkbox.checked).map(checkbox => checkbox.value);
}

function renderSummary() {
  const checkedCount = getCheckedValues().length;
  statusText.textContent =
    checkedCount === checkboxes.length
      ? 'That’s everything'
      : `${checkedCount} of ${checkboxes.length} in your basket`;
  document.querySelector('progress').value = checkedCount;
  toggleButton.disabled = checkedCount === 0;
  uncheckButton.disabled = checkedCount === 0;
}

function saveCheckedValues() {
  renderSummary();
  localStorage.setItem(storageKey, JSON.stringify(getCheckedValues()));
}

function restoreCheckedValues() {
  const checkedValues = new Set(JSON.parse(localStorage.getItem(storageKey)));
  for (const checkbox of checkboxes) {
    checkbox.checked = checkedValues.has(checkbox.value);
  }
  renderSummary();
}

document.addEventListener('change', saveCheckedValues);
// Another tab with the same list changed a checkbox.
window.addEventListener('storage', restoreCheckedValues);
document.querySelector('#print').addEventListener('click', () => window.print());

toggleButton.addEventListener('click', () => {
  const isHidden = document.body.classList.toggle('hides-checked');
  toggleButton.textContent = isHidden ? 'Show ticked' : 'Hide ticked';
});

uncheckButton.addEventListener('click', () => {
  for (const checkbox of checkboxes) {
    checkbox.checked = false;
  }
  saveCheckedValues();
});

restoreCheckedValues();
