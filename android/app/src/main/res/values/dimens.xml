<resources>
    <dimen name="widget_padding">14dp</dimen>
    <dimen name="widget_metric_text_size">44dp</dimen>
</resources>
