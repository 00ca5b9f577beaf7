"""Create the development database if it is missing, and migrate it."""

from dev.database import prepare_database_or_exit
from dev.settings import DevSettings
from dogear.settings import load_settings

if __name__ == "__main__":
    prepare_database_or_exit(load_settings(DevSettings).database_url)
