const { fireEvent, render } = require("@testing-library/react-native/pure");
const { createElement } = require("react");
const { Modal, PanResponder } = require("react-native");
const { Sheet } = require("./Sheet");

test("a drag, Close and Escape each close a sheet", () => {
  const create = jest.spyOn(PanResponder, "create");
  const onClose = jest.fn();
  const screen = render(
    createElement(Sheet, { visible: true, title: "Delete", onClose }),
  );

  create.mock.lastCall[0].onPanResponderRelease({}, { dy: 200, vy: 0 });
  fireEvent.press(screen.getByLabelText("Close"));
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onClose).toHaveBeenCalledTimes(3);
  screen.unmount();
  screen.unmount();
});
