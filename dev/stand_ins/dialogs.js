function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function confirm({title, message, confirmLabel, cancelLabel, isDestructive}) {
  const dialog = createElement(
    'dialog',
    {className: 'overlay confirmation', role: 'alertdialog', ariaLabel: title},
    [
      createElement('h2', {textContent: title}),
      createElement('p', {textContent: message ?? ''}),
      createElement('form', {method: 'dialog'}, [
        createElement('button', {textContent: cancelLabel}),
        createElement('button', {
          textContent: confirmLabel,
          value: 'confirm',
          className: isDestructive ? 'destructive' : '',
        }),
      ]),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    };
  });
}

export const dialogs = {confirm};
