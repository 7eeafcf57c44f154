// Jest cannot read CSS, so stylesheets resolve to this empty module.
