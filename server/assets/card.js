/* global document, DOMParser, location */

const POLL_MS = 3000;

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
const copyProblems = page => {
  document.getElementById('no-answer').hidden =
    page.getElementById('no-answer').hidden;
  for (const input of document.querySelectorAll('input')) {
    showProblem(input, page.getElementById(`${input.id}-problem`).textContent);
  }
  document.querySelector('[aria-invalid=true]')?.focus();
};

const askServer = async request => {
  const reply = await fetch(location.href, request);
  if (reply.status >= 500) {
    throw new Error(reply.statusText);
  }
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  if (page.forms.length && document.forms.length) {
    return copyProblems(page);
  }
  const [shown, fresh] = [document, page].map(root =>
    root.querySelector('main'),
  );
  if (!shown.isEqualNode(fresh)) {
    document.title = page.title;
    shown.replaceWith(fresh);
  }
};

const sendCard = async event => {
  event.preventDefault();
  const button = event.target.querySelector('button');
  const noAnswer = document.getElementById('no-answer');
  const body = new URLSearchParams(new FormData(event.target));
  button.disabled = true;
  await askServer({method: 'POST', body}).catch(() => {
    noAnswer.hidden = false;
    noAnswer.scrollIntoView();
  });
  button.disabled = false;
};

const pollWhileWaiting = async () => {
  if (document.querySelector('[data-stage=waiting]')) {
    await askServer().catch(() => {});
  }
  setTimeout(pollWhileWaiting, POLL_MS);
};

document.addEventListener('input', applyMask);
document.addEventListener('input', ({target}) => showProblem(target, ''));
document.addEventListener('submit', sendCard);
pollWhileWaiting();
