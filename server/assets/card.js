/* global document, DOMParser, location */

const RELOAD_MS = 3000;

const digitsOf = text => text.replace(/\D/g, '');

const MASKS = {
  number: typed =>
    digitsOf(typed).replace(
      // American Express prints its number as 4, 6 and 5 digits.
      /^3[47]/.test(typed) ? /(^\d{4}|\d{6})(?=\d)/g : /(\d{4})(?=\d)/g,
      '$1 ',
    ),
  expiry: typed =>
    digitsOf(typed.replace(/^([2-9]|1(?=\D))/, '0$1')).replace(
      /^(\d\d)(?=\d)/,
      '$1/',
    ),
};

// Only while typing at the end, so that the caret never jumps from a correction.
const applyMask = ({target: input}) => {
  if (input.name in MASKS && input.selectionEnd === input.value.length) {
    input.value = MASKS[input.name](input.value);
  }
};

const showProblem = (input, problem) => {
  input.setAttribute('aria-invalid', Boolean(problem));
  document.getElementById(`${input.id}-problem`).textContent = problem;
};

/** The server never sends a card back, so its problems are copied onto the form as it was typed. */
const showReply = (form, html) => {
  const page = new DOMParser().parseFromString(html, 'text/html');
  if (!page.querySelector('form')) {
    document.querySelector('main').replaceWith(page.querySelector('main'));
    return reloadWhileWaiting();
  }
  document.getElementById('no-answer').hidden =
    page.getElementById('no-answer').hidden;
  for (const input of form.querySelectorAll('input')) {
    showProblem(input, page.getElementById(`${input.id}-problem`).textContent);
  }
  form.querySelector('[aria-invalid=true]')?.focus();
};

const send = async event => {
  event.preventDefault();
  const form = event.target;
  const button = form.querySelector('button');
  button.disabled = true;
  try {
    const body = new URLSearchParams(new FormData(form));
    const reply = await fetch(location.href, {method: 'POST', body});
    if (reply.status >= 500) {
      throw new Error(reply.statusText);
    }
    showReply(form, await reply.text());
  } catch {
    const banner = document.getElementById('no-answer');
    banner.hidden = false;
    banner.scrollIntoView();
  } finally {
    button.disabled = false;
  }
};

const reloadWhileWaiting = () => {
  if (document.querySelector('[data-stage=waiting]')) {
    setTimeout(() => location.reload(), RELOAD_MS);
  }
};

document.addEventListener('input', applyMask);
document.addEventListener('input', ({target}) => showProblem(target, ''));
document.addEventListener('submit', send);
reloadWhileWaiting();
