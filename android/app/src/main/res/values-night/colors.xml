<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen_background">#211A14</color>
    <color name="card_surface">#2E251D</color>
    <color name="body_text">#F4EBDD</color>
    <color name="muted_text">#BBAB97</color>
    <color name="primary_action">#F59556</color>
    <color name="method_hot">#F59556</color>
    <color name="method_vermi">#F09AB3</color>
    <color name="method_bokashi">#C3A9EC</color>
    <color name="method_cold">#9CCB9A</color>
    <color name="method_tumbler">#86C5DA</color>
    <color name="method_johnson_su">#DDBB77</color>
    <color name="status_ok">#9CCB9A</color>
    <color name="status_ok_surface">#263827</color>
    <color name="status_attention">#F0C466</color>
    <color name="status_attention_surface">#42330F</color>
    <color name="status_problem">#FF9E90</color>
    <color name="status_problem_surface">#4A221D</color>
</resources>
