def list_media_files(media_directory):
    return [path for path in media_directory.rglob("*") if path.is_file()]
