<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ic_launcher_background">#F8F0E1</color>
    <color name="screen_background">#F8F0E1</color>
    <color name="card_surface">#FFFCF6</color>
    <color name="body_text">#2B2118</color>
    <color name="muted_text">#6B5B4A</color>
    <color name="primary_action">#A8420C</color>
    <color name="method_hot">#A8420C</color>
    <color name="method_vermi">#A23E5C</color>
    <color name="method_bokashi">#6B4C9A</color>
    <color name="method_cold">#35663F</color>
    <color name="method_tumbler">#23667F</color>
    <color name="method_johnson_su">#7A5A1E</color>
    <color name="status_ok">#35663F</color>
    <color name="status_ok_surface">#E0EBD9</color>
    <color name="status_attention">#805400</color>
    <color name="status_attention_surface">#FAE9BF</color>
    <color name="status_problem">#A8291F</color>
    <color name="status_problem_surface">#F9DDD6</color>
</resources>
