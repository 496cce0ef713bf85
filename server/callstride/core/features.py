import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import callstride


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `callstride.<feature>.<module_name>` from every feature package that has it."""
    module_paths = [
        f"callstride.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(callstride.__path__)
        if package.ispkg
    ]
    return [import_module(path) for path in module_paths if find_spec(path)]
