<resources>
    <string name="app_name">Tilth</string>

    <string name="widget_label">Batch</string>
    <string name="widget_description">The temperature, status and countdown of one batch.</string>
    <string name="widget_configuration_title">Choose a batch</string>
    <string name="widget_default_project">Pinned or most urgent</string>
    <string name="widget_empty_title">No batches</string>
    <string name="widget_empty_instruction">Tap to start one in Tilth.</string>
    <string name="widget_removed_title">Batch ended</string>
    <string name="widget_removed_instruction">Finished or deleted. Tap to pick another.</string>
    <string name="widget_outdated_title">Open Tilth</string>
    <string name="widget_outdated_instruction">Tap to bring this widget up to date.</string>
</resources>
