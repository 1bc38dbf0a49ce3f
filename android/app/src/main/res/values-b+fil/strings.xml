<resources>
    <string name="widget_name">Talata ng araw</string>
    <string name="widget_description">Bagong talata sa Bibliya araw-araw.</string>
</resources>
