// A Fabric UI manager that keeps the committed tree. Every view has the size of the screen.

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

let rootNodes = [];
let handleEvent = null;
const mountedTags = new Set();

function listNodes(nodes, isIncluded = () => true) {
  return nodes
    .filter(isIncluded)
    .flatMap((node) => [node, ...listNodes(node.children, isIncluded)]);
}

function isExposed({ props }) {
  return (
    !props.accessibilityElementsHidden && props.importantForAccessibility !== 'no-hide-descendants'
  );
}

function getText(node) {
  return node.viewName === 'RCTRawText' ? node.props.text : node.children.map(getText).join('');
}

function getName(node) {
  return node.viewName === 'RCTText' ? getText(node) : node.props.accessibilityLabel;
}

function findNode(name) {
  return listNodes(rootNodes, isExposed).findLast((node) => getName(node) === name);
}

function dispatchEvent(node, type, payload) {
  handleEvent(node.instanceHandle, type, { target: node.tag, ...payload });
}

function dispatchMountEvents() {
  for (const node of listNodes(rootNodes).filter(({ tag }) => !mountedTags.has(tag))) {
    mountedTags.add(node.tag);
    if (node.props.onLayout) {
      dispatchEvent(node, 'topLayout', { layout: FRAME });
    }
    if (node.viewName === 'RNCSafeAreaProvider') {
      dispatchEvent(node, 'topInsetsChange', { insets: INSETS, frame: FRAME });
    }
  }
}

function cloneNode(node, changedProps, children) {
  return { ...node, props: { ...node.props, ...changedProps }, children };
}

globalThis.nativeFabricUIManager = {
  createNode: (tag, viewName, _rootTag, props, instanceHandle) => ({
    tag,
    viewName,
    props: { ...props },
    instanceHandle,
    children: [],
    toJSON: () => tag,
  }),
  cloneNodeWithNewChildren: (node) => cloneNode(node, {}, []),
  cloneNodeWithNewProps: (node, props) => cloneNode(node, props, node.children),
  cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (childSet, child) => childSet.push(child),
  completeRoot(_rootTag, childSet) {
    rootNodes = childSet;
    setTimeout(dispatchMountEvents);
  },
  registerEventHandler(handler) {
    handleEvent = handler;
  },
  dispatchCommand() {},
  setIsJSResponder() {},
};

/** What a test sees and does. A name is a text or an accessibility label on the focused screen. */
globalThis.views = {
  listNames: () => listNodes(rootNodes, isExposed).map(getName).filter(Boolean),

  press(name) {
    const node = findNode(name);
    const touch = { identifier: 0, target: node.tag, pageX: 0, pageY: 0, timestamp: Date.now() };
    dispatchEvent(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    dispatchEvent(node, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  },

  enterText(name, text) {
    dispatchEvent(findNode(name), 'topChange', { text, eventCount: 1 });
  },
};
